import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { measureNote } from '../../domain/days/dayNotes';
import { MAX_DAY_NOTE_LENGTH } from '../../domain/journal/limits';
import { useStores } from '../../hooks/useStores';

const STATUS_STYLES = {
  savesAsYouType: { icon: 'lock-closed', color: 'textSecondary' },
  saved: { icon: 'checkmark-circle', color: 'success' },
  notSaved: { icon: 'alert-circle', color: 'error' },
} as const;

/** The line under the editor: whether `text` is saved, and its length. */
export function NoteStatus({ text, hasUnsavedText }: { text: string; hasUnsavedText: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasSaveFailed = useStore(useStores().journal, (state) => state.hasSaveFailed);
  const { length, excessLength } = measureNote(text);
  const savedStatus = length === 0 ? 'savesAsYouType' : 'saved';
  const status = hasUnsavedText || hasSaveFailed ? 'notSaved' : savedStatus;
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        {excessLength > 0 ? (
          <FieldError message={t('diary.reflection.tooLong', { count: excessLength })} />
        ) : (
          <View style={styles.row}>
            <Icon name={icon} size={15} color={color} />
            <AppText variant="caption" color={color} style={styles.message}>
              {t(`diary.reflection.${status}`)}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" color={excessLength > 0 ? 'error' : 'textSecondary'}>
        {`${length}/${MAX_DAY_NOTE_LENGTH}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
