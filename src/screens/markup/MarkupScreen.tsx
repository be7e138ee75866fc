import {useEffect, useState, type FC} from 'react';
import {loadBackground, type DrawingBackground} from '../../drawing/render';
import {useDisposal} from '../../drawing/useDisposal';
import {useRuntime} from '../../hooks/runtime';
import {useLocale} from '../../hooks/useLocale';
import DetailShell from '../shared/DetailShell';
import QueryFallback from '../shared/QueryFallback';
import {withPhoto, type PhotoScreenProps} from '../shared/withJob';
import MarkupWorkspace from './components/MarkupWorkspace';

/** Decodes the photo's base copy, then shows the editor. */
const MarkupScreen: FC<PhotoScreenProps> = ({overview: {job}, photo}) => {
  const {t} = useLocale();
  const {repository, services} = useRuntime();
  const [background, setBackground] = useState<DrawingBackground>();
  const [failed, setFailed] = useState(false);
  const {basePath} = photo;
  useDisposal(background?.image);

  useEffect(() => {
    if (basePath && !failed) {
      loadBackground(services.graphics, repository.resolvePath(basePath)).then(setBackground, () =>
        setFailed(true),
      );
    }
  }, [services, repository, basePath, failed]);

  if (background) {
    return <MarkupWorkspace job={job} photo={photo} background={background} />;
  }
  return (
    <DetailShell dark={!failed} leave="close" title={t('markup.title')}>
      {failed && <QueryFallback query={{failed, retry: () => setFailed(false)}} />}
    </DetailShell>
  );
};

export default withPhoto(MarkupScreen);
