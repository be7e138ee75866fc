import {useState, type FC} from 'react';
import {CircleCheck, Plus, Smartphone} from '../../../components/icons';
import {Button} from '../../../components/ui';
import {useDialogs} from '../../../hooks/useDialogs';
import {useNavigationBlocker} from '../../../hooks/useNavigationBlocker';
import type {Locale} from '../../../i18n/locale';
import type {JobRecords} from '../../../types/jobRecords';
import {SIGNER_ROLES, type SignerRole} from '../../../types/report';
import {useStack} from '../../routes';
import MessageStep from './MessageStep';
import SignatureStep from './SignatureStep';
import SummaryStep from './SummaryStep';

interface Props {
  /** The job's report language. */
  locale: Locale;
  records: JobRecords;
  /** The label of the technician's button on the last step, in the app language. */
  exitLabel: string;
}

type Step = 'summary' | 'signature' | 'saved' | 'handBack';

/** The steps that the customer sees. Back never leaves this screen, so no other job is exposed. */
const SignOffFlow: FC<Props> = ({locale, records, exitLabel}) => {
  const {t} = locale;
  const {goBack} = useStack();
  const {confirmDestructive} = useDialogs(t);
  const [step, setStep] = useState<Step>('summary');
  const [hasUnsavedStrokes, setHasUnsavedStrokes] = useState(false);
  const [signedRoles, setSignedRoles] = useState<SignerRole[]>([]);

  const confirmDiscard = (): Promise<boolean> =>
    confirmDestructive({title: t('customer.discardTitle'), confirmLabel: t('common.discard')});

  const leaveScreen = useNavigationBlocker(true, async () => {
    if (step !== 'signature') {
      setStep('handBack');
    } else if (!hasUnsavedStrokes || (await confirmDiscard())) {
      setStep('summary');
    }
    return false;
  });

  const handleSaved = (role: SignerRole): void => {
    setSignedRoles([...signedRoles, role]);
    setStep('saved');
  };

  switch (step) {
    case 'summary':
      return (
        <SummaryStep
          locale={locale}
          records={records}
          onBack={goBack}
          onContinue={() => setStep('signature')}
        />
      );
    case 'signature':
      return (
        <SignatureStep
          locale={locale}
          records={records}
          initialRole={SIGNER_ROLES.find(role => !signedRoles.includes(role)) ?? 'other'}
          onDirtyChange={setHasUnsavedStrokes}
          onSaved={handleSaved}
          onBack={goBack}
        />
      );
    case 'saved':
      return (
        <MessageStep
          icon={CircleCheck}
          tone="green"
          title={t('customer.savedTitle')}
          footer={
            <Button
              grow
              large
              variant="primary"
              label={t('customer.finish')}
              onPress={() => setStep('handBack')}
            />
          }>
          <Button
            large
            icon={Plus}
            label={t('customer.addAnother')}
            onPress={() => setStep('signature')}
          />
        </MessageStep>
      );
    case 'handBack':
      // No footer: a double tap on Finish must not reach the exit button.
      return (
        <MessageStep icon={Smartphone} title={t('customer.handBack')}>
          <Button large label={exitLabel} onPress={leaveScreen} />
        </MessageStep>
      );
  }
};

export default SignOffFlow;
