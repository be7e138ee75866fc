import {useRef, useState, type FC, type ReactNode} from 'react';
import {View, type NativeScrollEvent, type ScrollView} from 'react-native';
import {Chip, ChipBar, Flex, ScrollContainer} from '../../../components/ui';
import {size, space} from '../../../theme';
import {sum} from '../../../utils/collections';

interface Props {
  sections: readonly {label: string; content: ReactNode}[];
}

/** A section becomes active when its top is within this distance of the viewport's top. */
const ACTIVATION_OFFSET = 80;

const getOffset = (lengths: readonly number[], index: number, gap: number): number =>
  sum(lengths.slice(0, index)) + index * gap;

/** Sections in one scroll view, under tabs that jump to a section and follow the scroll position. */
const TabbedSections: FC<Props> = ({sections}) => {
  const tabBar = useRef<ScrollView>(null);
  const scrollView = useRef<ScrollView>(null);
  const tabWidths = useRef<number[]>([]);
  const sectionHeights = useRef<number[]>([]);
  const tappedIndex = useRef<number | null>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  const activateTab = (index: number): void => {
    if (index !== activeIndex) {
      setActiveIndex(index);
      tabBar.current?.scrollTo({
        x: Math.max(0, getOffset(tabWidths.current, index, space.sm) - size.touch),
      });
    }
  };

  const scrollToSection = (index: number): void => {
    tappedIndex.current = index;
    activateTab(index);
    scrollView.current?.scrollTo({
      y: getOffset(sectionHeights.current, index, space.md),
      animated: false,
    });
  };

  const handleScroll = ({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    const isAtEnd =
      contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    if (isAtEnd) {
      // The last sections cannot reach the top, so a tapped tab stays active here.
      activateTab(tappedIndex.current ?? sections.length - 1);
      return;
    }
    tappedIndex.current = null;
    const passedSections = sections.filter(
      (_, index) =>
        getOffset(sectionHeights.current, index, space.md) <= contentOffset.y + ACTIVATION_OFFSET,
    );
    activateTab(Math.max(0, passedSections.length - 1));
  };

  return (
    <>
      <ChipBar ref={tabBar} role="tablist">
        {sections.map(({label}, index) => (
          <View
            key={index}
            onLayout={event => (tabWidths.current[index] = event.nativeEvent.layout.width)}>
            <Chip
              kind="tab"
              label={label}
              active={index === activeIndex}
              onPress={() => scrollToSection(index)}
            />
          </View>
        ))}
      </ChipBar>
      <ScrollContainer ref={scrollView} onScroll={handleScroll}>
        {sections.map(({content}, index) => (
          <Flex
            key={index}
            gap="md"
            onLayout={event => (sectionHeights.current[index] = event.nativeEvent.layout.height)}>
            {content}
          </Flex>
        ))}
      </ScrollContainer>
    </>
  );
};

export default TabbedSections;
