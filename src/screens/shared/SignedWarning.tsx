import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/ui';
import {useOutdatedSignatures} from '../../data/signatures/hooks';
import {useLocale} from '../../hooks/useLocale';
import {space} from '../../theme';

interface Props {
  jobId: string;
  /** Adds the page margins, for use outside a `ScrollContainer`. */
  inset?: boolean;
}

const SignedWarning: FC<Props> = ({jobId, inset}) => {
  const {t} = useLocale();
  const outdatedIds = useOutdatedSignatures(jobId).data ?? [];
  if (outdatedIds.length === 0) {
    return null;
  }
  return (
    <View style={inset && styles.inset}>
      <Notice tone="amber" text={t('signatures.changed')} />
    </View>
  );
};

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});

export default SignedWarning;
