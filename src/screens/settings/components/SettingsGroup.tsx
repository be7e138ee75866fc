import type {FC, ReactNode} from 'react';
import {Flex, RowPanel, ThemedText} from '../../../components/ui';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

const SettingsGroup: FC<Props> = ({title, hint, children}) => (
  <Flex gap="sm">
    <ThemedText variant="label" color="secondary" role="heading">
      {title}
    </ThemedText>
    <RowPanel>{children}</RowPanel>
    {hint !== undefined && (
      <ThemedText variant="caption" color="secondary">
        {hint}
      </ThemedText>
    )}
  </Flex>
);

export default SettingsGroup;
