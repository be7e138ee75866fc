import type {FC} from 'react';
import {Image, StyleSheet} from 'react-native';
import {Trash2} from '../../../components/icons';
import {Badge, Flex, IconButton, RowPanel, ThemedText} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useOutdatedSignatures} from '../../../data/signatures/hooks';
import {deleteSignature} from '../../../data/signatures/signing';
import {useImageSource, useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useDialogs} from '../../../hooks/useDialogs';
import {useLocale} from '../../../hooks/useLocale';
import {space} from '../../../theme';
import type {Signature} from '../../../types/report';
import {joinPresent} from '../../../utils/text';
import RecordSection, {AddButton} from './RecordSection';

interface Props {
  overview: JobOverview;
  onAdd(): void;
}

const SignatureSection: FC<Props> = ({overview: {job, signatures}, onAdd}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const getImageSource = useImageSource();
  const {run} = useAction();
  const {confirmDestructive} = useDialogs(t);
  const outdatedIds = useOutdatedSignatures(job.id).data ?? [];

  const handleDelete = async (signature: Signature): Promise<void> => {
    const title = t('signatures.delete', {name: signature.signerName});
    if (await confirmDestructive({title, text: t('common.cannotUndo')})) {
      await deleteSignature(repository, signature);
    }
  };

  return (
    <RecordSection
      title={t('signatures.title')}
      recordCount={signatures.length}
      emptyText={t('signatures.empty')}
      action={<AddButton accessibilityLabel={t('signatures.add')} onPress={onAdd} />}>
      <RowPanel>
        {signatures.map(signature => (
          <Flex key={signature.id} row gap="md" style={styles.row}>
            <Flex fill gap="xs" style={styles.details}>
              <Image
                source={getImageSource(signature.imagePath)}
                resizeMode="contain"
                style={styles.image}
              />
              <ThemedText variant="strong" color="heading">
                {signature.signerName}
              </ThemedText>
              <ThemedText variant="caption" color="secondary">
                {joinPresent([t(`roles.${signature.role}`), format.moment(signature.signedAt)])}
              </ThemedText>
              {outdatedIds.includes(signature.id) && (
                <Badge tone="amber" label={t('signatures.outdated')} />
              )}
            </Flex>
            <IconButton
              variant="dangerOutline"
              icon={Trash2}
              label={t('signatures.delete', {name: signature.signerName})}
              onPress={() => run(() => handleDelete(signature))}
            />
          </Flex>
        ))}
      </RowPanel>
    </RecordSection>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: space.sm},
  details: {alignItems: 'flex-start'},
  image: {width: 110, height: 66},
});

export default SignatureSection;
