import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {IconComponent} from '../../../components/icons';
import {ThemedText, Touchable} from '../../../components/ui';
import {colors, radius, size, space} from '../../../theme';

interface Props {
  icon: IconComponent;
  text: string;
  accessibilityLabel: string;
  onPress(): void;
}

const ContactLink: FC<Props> = ({icon: Icon, text, accessibilityLabel, onPress}) => (
  <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
    <Icon size={size.icon} color={colors.primaryDeep} />
    <ThemedText color="primaryDeep">{text}</ThemedText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.primaryPale,
  },
});

export default ContactLink;
