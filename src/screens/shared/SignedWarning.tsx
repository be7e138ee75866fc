import type {FC} from 'react';
import {Notice} from '../../components/ui';
import {useOutdatedSignatures} from '../../data/signatures/hooks';
import {useLocale} from '../../hooks/useLocale';

interface Props {
  jobId: string;
}

const SignedWarning: FC<Props> = ({jobId}) => {
  const {t} = useLocale();
  const {data: outdated = []} = useOutdatedSignatures(jobId);
  return outdated.length > 0 ? <Notice tone="amber" text={t('signatures.changed')} /> : null;
};

export default SignedWarning;
