import {useState, type FC, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ZoomIn} from '../../../components/icons';
import {AutoSizer, Flex, IconButton, VirtualList} from '../../../components/ui';
import {useReportLayout} from '../../../data/reports/hooks';
import type {ReportRequest} from '../../../data/reports/reports';
import {useLocale} from '../../../hooks/useLocale';
import {space} from '../../../theme';
import QueryFallback from '../../shared/QueryFallback';
import PagePreview from './PagePreview';

interface Props {
  request: ReportRequest;
  /** Scrolls with the pages, and is hidden while they are zoomed. */
  header: ReactElement;
}

const ZOOM_FACTOR = 2.2;

const ReportPreview: FC<Props> = ({request, header}) => {
  const {t} = useLocale();
  const query = useReportLayout(request);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Flex fill>
      <AutoSizer>
        {viewSize => {
          const listWidth = viewSize.width * (isZoomed ? ZOOM_FACTOR : 1);
          return (
            <ScrollView horizontal scrollEnabled={isZoomed} style={viewSize}>
              <View style={{width: listWidth, height: viewSize.height}}>
                <VirtualList
                  key={listWidth}
                  data={query.failed ? [] : query.data?.pages}
                  ListHeaderComponent={isZoomed ? null : header}
                  ListHeaderComponentStyle={styles.item}
                  ListEmptyComponent={<QueryFallback query={query} />}
                  renderItem={({item: page}) => (
                    <View style={styles.item}>
                      <PagePreview page={page} width={listWidth - 2 * space.lg} />
                    </View>
                  )}
                />
              </View>
            </ScrollView>
          );
        }}
      </AutoSizer>
      <View style={styles.zoomButton}>
        <IconButton
          icon={ZoomIn}
          label={t('photos.zoom')}
          checked={isZoomed}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </Flex>
  );
};

const styles = StyleSheet.create({
  item: {paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm},
  zoomButton: {position: 'absolute', right: space.xl, bottom: space.md},
});

export default ReportPreview;
