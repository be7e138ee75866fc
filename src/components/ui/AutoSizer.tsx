import {useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PixelSize} from '../../types/photo';

interface Props {
  children(room: PixelSize): ReactNode;
}

/** Takes the room that is left and tells its content how much that is. */
const AutoSizer: FC<Props> = ({children}) => {
  const [room, setRoom] = useState<PixelSize>();
  return (
    <View
      style={styles.room}
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that lies under another can measure as nothing.
        if (layout.width > 0 && layout.height > 0) {
          setRoom({width: layout.width, height: layout.height});
        }
      }}>
      <View style={styles.content}>{room && children(room)}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: {flex: 1, overflow: 'hidden'},
  content: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'},
});

export default AutoSizer;
