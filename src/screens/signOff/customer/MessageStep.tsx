import type {FC, ReactNode} from 'react';
import type {IconComponent} from '../../../components/icons';
import {EmptyView, Page, ScrollContainer} from '../../../components/ui';
import type {Tone} from '../../../theme';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  footer?: ReactNode;
  children?: ReactNode;
}

const MessageStep: FC<Props> = ({footer, ...message}) => (
  <Page footer={footer}>
    <ScrollContainer>
      <EmptyView {...message} />
    </ScrollContainer>
  </Page>
);

export default MessageStep;
