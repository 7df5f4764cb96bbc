import type { AnyRecord, RecordOf } from '@licol/domain/records/collections';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnseenDeeds } from '../../hooks/sharing/useActivity';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Rows } from '../care/CareRow';
import { Button, IconButton, Section } from '../kit';
import { DeedRow } from './DeedRow';
import { DeletionRow } from './DeletionRow';

const ROWS_SHOWN = 3;

/** Nothing when nobody else has done anything new. Deletions come first, since they may need the owner. */
export function SinceLastVisit() {
  const { t } = useTranslation('sharing');
  const { navigate } = useAppNavigation();
  const { unseen, clear } = useUnseenDeeds();
  if (unseen.length === 0) return null;
  const shown = sortBy(unseen, [({ collection }) => collection !== 'deletions']).slice(0, ROWS_SHOWN);
  return (
    <Section
      title={t('activity.since')}
      action={<IconButton icon="checkmark-done" label={t('activity.clear')} onPress={clear} />}
    >
      <Rows>
        {shown.map((deed) =>
          deed.collection === 'deletions' ? (
            <DeletionRow key={deed.key} deletion={deed.record as AnyRecord as RecordOf<'deletions'>} />
          ) : (
            <DeedRow key={deed.key} deed={deed} />
          ),
        )}
        {unseen.length > shown.length && (
          <View className="p-3">
            <Button
              small
              variant="quiet"
              label={t('activity.more', { more: unseen.length - shown.length })}
              onPress={() => navigate('Activity')}
            />
          </View>
        )}
      </Rows>
    </Section>
  );
}
