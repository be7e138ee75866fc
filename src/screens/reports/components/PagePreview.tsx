import type {FC} from 'react';
import {Image, PixelRatio, Platform, StyleSheet, Text, View} from 'react-native';
import {useImageSource} from '../../../hooks/runtime';
import {
  PAGE,
  REPORT_COLORS,
  TEXT_STYLES,
  type Cell,
  type Item,
  type ReportPage,
  type Row,
} from '../../../reports/model';
import {colors, fonts, shadows} from '../../../theme';

const A4_ASPECT_RATIO = 210 / 297;
/** The 15 mm print margin, in the units of `PAGE`. */
const PAGE_MARGIN = (PAGE.width * 15) / 180;

/** Android rounds a font size up to whole pixels, which would push a full line out of its cell. */
const getFontSize = (size: number): number =>
  Platform.OS === 'android'
    ? (Math.floor(size * PixelRatio.get()) - 0.01) / PixelRatio.get()
    : size;

const ItemView: FC<{item: Item; scale: number}> = ({item, scale}) => {
  const getImageSource = useImageSource();
  if (item.kind === 'text') {
    const {size, height, weight, color} = TEXT_STYLES[item.style];
    const lineHeight = height * scale;
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="clip"
        style={{
          color,
          fontFamily: fonts[weight],
          fontSize: getFontSize(size * scale),
          lineHeight,
          height: lineHeight,
        }}>
        {item.text}
      </Text>
    );
  }
  if (item.kind === 'image') {
    const style = {
      width: item.width * scale,
      height: item.pictureHeight * scale,
      marginTop: (item.height - item.pictureHeight) * scale,
    };
    return <Image source={getImageSource(item.path)} style={style} />;
  }
  return <View style={[item.kind === 'line' && styles.line, {height: item.height * scale}]} />;
};

const CellView: FC<{cell: Cell; scale: number}> = ({cell, scale}) => (
  <View style={[cell.align === 'right' && styles.alignRight, {width: `${cell.share * 100}%`}]}>
    {cell.items.map((item, index) => (
      <ItemView key={index} item={item} scale={scale} />
    ))}
  </View>
);

const RowView: FC<{row: Row; scale: number}> = ({row, scale}) => (
  <View
    style={[
      styles.row,
      {paddingTop: row.above * scale, paddingBottom: row.below * scale},
      row.rule && [styles.ruled, {borderBottomColor: REPORT_COLORS[row.rule]}],
    ]}>
    {row.cells.map((cell, index) => (
      <CellView key={index} cell={cell} scale={scale} />
    ))}
  </View>
);

/** One A4 page at `width` points, drawn from the same model as the PDF. */
const PagePreview: FC<{page: ReportPage; width: number}> = ({page, width}) => {
  const scale = width / (PAGE.width + 2 * PAGE_MARGIN);
  return (
    <View
      style={[
        styles.page,
        {width, minHeight: width / A4_ASPECT_RATIO, padding: PAGE_MARGIN * scale},
      ]}>
      {page.map((row, index) => (
        <RowView key={index} row={row} scale={scale} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    backgroundColor: colors.white,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.cardEdge,
    ...shadows.card,
  },
  row: {flexDirection: 'row'},
  ruled: {borderBottomWidth: StyleSheet.hairlineWidth},
  line: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: REPORT_COLORS.soft},
  alignRight: {alignItems: 'flex-end'},
});

export default PagePreview;
