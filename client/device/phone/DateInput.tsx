import { LOCALES } from '@licol/domain/common/language';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'es-toolkit/math';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { Button, Sheet } from '../../components/kit';
import { languageOf } from '../../utils/i18n';
import type { DateInputProps } from '../pickers';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const toDate = (iso?: string) => (iso ? DateTime.fromISO(iso).toJSDate() : undefined);

export function DateInput({
  mode,
  label,
  value,
  onChange,
  minimumDay,
  maximumDay,
  children,
}: DateInputProps) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState<Date>();
  const limits = {
    minimumDate: toDate(minimumDay),
    maximumDate: toDate(maximumDay && `${maximumDay}T23:59:59`),
  };

  function choose(date: Date) {
    setDraft(undefined);
    onChange(DateTime.fromJSDate(date).toFormat(FORMATS[mode], { locale: 'en' }));
  }

  function open() {
    Keyboard.dismiss();
    const { minimumDate = -Infinity, maximumDate = Infinity } = limits;
    // iOS shows the nearest allowed day without telling us, so OK would choose another than the one shown.
    const shown = new Date(
      clamp(Number(toDate(value) ?? new Date()), Number(minimumDate), Number(maximumDate)),
    );
    if (Platform.OS === 'ios') return setDraft(shown);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: shown,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        onPress={open}
        className="active:opacity-70"
      >
        {children}
      </Pressable>
      {draft && (
        <Modal transparent animationType="fade" onRequestClose={() => setDraft(undefined)}>
          <View className="flex-1 bg-ink/60">
            <Pressable
              role="button"
              aria-label={t('cancel')}
              className="flex-1"
              onPress={() => setDraft(undefined)}
            />
            <Sheet>
              <View className="items-center">
                <DateTimePicker
                  {...limits}
                  mode={mode}
                  value={draft}
                  display={mode === 'date' ? 'inline' : 'spinner'}
                  locale={LOCALES[languageOf(i18n)]}
                  themeVariant="light"
                  onValueChange={(_, date) => setDraft(date)}
                />
              </View>
              <Button label={t('ok')} onPress={() => choose(draft)} />
            </Sheet>
          </View>
        </Modal>
      )}
    </>
  );
}
