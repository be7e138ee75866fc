import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type FC} from 'react';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Check, Eraser} from '../../../components/icons';
import {
  Button,
  Flex,
  RadioGroup,
  ScrollContainer,
  ThemedText,
  FieldError,
  useKeyboardTop,
} from '../../../components/ui';
import {
  createSignatureFormSchema,
  saveSignature,
  type SignatureInput,
} from '../../../data/signatures/signing';
import {CANVAS_EDGE_INSET} from '../../../drawing/edgeInset';
import {useRuntime, useSetting} from '../../../hooks/runtime';
import {useLocalizedAction} from '../../../hooks/useLocalizedAction';
import type {Locale} from '../../../i18n/locale';
import {colors, space} from '../../../theme';
import type {JobRecords} from '../../../types/jobRecords';
import {SIGNER_ROLES, type SignerRole} from '../../../types/report';
import FormInput from '../../shared/FormInput';
import CustomerPage from './CustomerPage';
import JobSummary from './JobSummary';
import SignaturePad from './SignaturePad';

interface Props {
  locale: Locale;
  /** The content that the summary showed. */
  records: JobRecords;
  initialRole: SignerRole;
  onDirtyChange(hasStrokes: boolean): void;
  onSaved(role: SignerRole): void;
  onBack(): void;
}

const SignatureStep: FC<Props> = ({
  locale,
  records,
  initialRole,
  onDirtyChange,
  onSaved,
  onBack,
}) => {
  const {t} = locale;
  const {repository} = useRuntime();
  const {run, busy} = useLocalizedAction(t);
  const defaultNames = {
    customer: records.job.contactName ?? '',
    technician: useSetting('technicianName') ?? '',
    other: '',
  };
  const form = useForm<SignatureInput>({
    resolver: zodResolver(createSignatureFormSchema(locale)),
    defaultValues: {role: initialRole, signerName: defaultNames[initialRole], strokes: []},
  });
  const {control} = form;
  const role = useController({control, name: 'role'}).field;
  const {
    field: strokes,
    fieldState: {error: strokeError},
  } = useController({control, name: 'strokes'});
  const isKeyboardOpen = useKeyboardTop() !== undefined;
  const hasStrokes = strokes.value.length > 0;

  useEffect(() => onDirtyChange(hasStrokes), [onDirtyChange, hasStrokes]);

  /** A prefilled name follows the role; a typed name is kept. */
  const changeRole = (newRole: SignerRole): void => {
    if (['', defaultNames[role.value]].includes(form.getValues('signerName'))) {
      form.setValue('signerName', defaultNames[newRole], {
        shouldValidate: form.formState.isSubmitted,
      });
    }
    role.onChange(newRole);
  };

  const submitForm = form.handleSubmit(async input => {
    await saveSignature(repository, records, input, locale.language.code);
    onSaved(input.role);
  });

  return (
    <CustomerPage
      locale={locale}
      title={t('customer.signature')}
      stepNumber={2}
      onBack={onBack}
      footer={
        <>
          <Button
            grow
            large
            icon={Eraser}
            label={t('customer.clear')}
            disabled={!hasStrokes}
            onPress={() => strokes.onChange([])}
          />
          <Button
            grow
            large
            variant="primary"
            icon={Check}
            label={t('common.save')}
            busy={busy}
            onPress={() => run(submitForm)}
          />
        </>
      }>
      <ScrollContainer>
        <RadioGroup
          label={t('customer.role')}
          options={SIGNER_ROLES.map(value => ({value, label: t(`roles.${value}`)}))}
          value={role.value}
          onChange={changeRole}
        />
        <FormProvider {...form}>
          <FormInput
            control={control}
            name="signerName"
            label={t('customer.name')}
            required
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </FormProvider>
        <JobSummary locale={locale} records={records} now={repository.now()} />
      </ScrollContainer>
      {/* Outside the scroll view, so that a stroke never scrolls the page. */}
      {!isKeyboardOpen && (
        <Flex gap="sm" style={styles.padArea}>
          <ThemedText variant="strong" color="heading" maxFontSizeMultiplier={1.5}>
            {t('customer.statement')}
          </ThemedText>
          <SignaturePad
            accessibilityLabel={t('customer.pad')}
            strokes={strokes.value}
            hasError={strokeError !== undefined}
            onStroke={stroke => strokes.onChange([...form.getValues('strokes'), stroke])}
          />
          {strokeError?.message ? (
            <FieldError label={t('customer.pad')} message={strokeError.message} />
          ) : (
            <ThemedText variant="caption" color="secondary" maxFontSizeMultiplier={1.25}>
              {t('customer.padHint')}
            </ThemedText>
          )}
        </Flex>
      )}
    </CustomerPage>
  );
};

const styles = StyleSheet.create({
  padArea: {
    maxHeight: '60%',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardEdge,
    paddingHorizontal: Math.max(space.lg, CANVAS_EDGE_INSET),
    paddingBottom: space.md,
  },
});

export default SignatureStep;
