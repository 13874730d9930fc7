import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { DARK, LIGHT, RADIUS, SPACE, TOUCH } from '@/constants/theme';
import type { DatePickerProps } from '@/types/device/display';

import { fromPicker, toPicker } from './pickerValue';

/** iOS has a picker but no dialog around it. Like Android's, this one takes the phone's own type and appearance. */
export function IosDatePicker({ mode, value, words, onPick, onCancel }: DatePickerProps) {
  const [chosen, setChosen] = useState(() => toPicker(mode, value));
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;

  const button = (label: string, onPress: () => void) => (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
      <Text style={[styles.text, { color: colors.action }]}>{label}</Text>
    </Pressable>
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onCancel()}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <Text role="heading" style={[styles.text, styles.title, { color: colors.ink }]}>
            {words.title}
          </Text>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={chosen}
            onValueChange={(_event, date) => setChosen(date)}
            accentColor={colors.action}
            style={styles.picker}
          />
          <View style={styles.buttons}>
            {button(words.cancel, () => onCancel())}
            {button(words.ok, () => onPick(fromPicker(mode, chosen)))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 350, borderRadius: RADIUS.sheet },
  title: { padding: SPACE.gutter },
  picker: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: SPACE.sm },
  button: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: SPACE.gutter },
  pressed: { opacity: 0.6 },
  text: { fontSize: 17, fontWeight: '600' },
});
