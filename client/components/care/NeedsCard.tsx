import type { AgendaItem } from '@licol/domain/care/agenda';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHorses } from '../../hooks/care/useHorses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../kit';
import { AgendaRow } from './AgendaRow';
import { CareRow, Rows } from './CareRow';

export function NeedsCard({ shown, more }: { shown: AgendaItem[]; more: number }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const mayAdd = useHorses('log').horses.length > 0;
  const openAgenda = () => navigation.navigate('Agenda');
  return (
    <Rows>
      {shown.map((item) => (
        <AgendaRow key={item.key} item={item} />
      ))}
      {shown.length === 0 && (
        <CareRow
          icon="checkmark-done"
          tone="success"
          title={t('home.nothingDue')}
          detail={t('home.seeAhead')}
          onPress={openAgenda}
        />
      )}
      {(more > 0 || mayAdd) && (
        <View className="flex-row flex-wrap gap-2 p-3">
          {more > 0 && (
            <Button
              small
              variant="quiet"
              label={t('home.more', { count: more })}
              onPress={openAgenda}
              className="grow"
            />
          )}
          {mayAdd && (
            <Button
              small
              variant="quiet"
              icon="add"
              label={t('actions.addCare')}
              onPress={() => navigation.navigate('CareEventForm')}
              className="grow"
            />
          )}
        </View>
      )}
    </Rows>
  );
}
