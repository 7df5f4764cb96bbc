import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  IconButton,
  IconTile,
  List,
  OfflineBanner,
  Screen,
  Section,
  Text,
} from '../../../components/kit';
import { NoteRow } from '../../../components/map/NoteRow';
import { Row } from '../../../components/map/Row';
import { useShowOnMap } from '../../../hooks/map/useOrigin';
import { useAlwaysAvoid } from '../../../hooks/map/usePathNotes';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useRecords';

export function OwnNotesScreen() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const show = useShowOnMap();
  const { stopAvoiding } = useAlwaysAvoid();
  const notes = orderBy(useRecords('pathNotes'), ['seenOn', 'createdAt'], ['desc']);
  const avoided = orderBy(useRecords('avoidedPaths'), ['createdAt'], ['desc']);

  const header = (
    <>
      <OfflineBanner />
      <Section title={t('avoid.title')}>
        {avoided.length === 0 && <Text color="subtle">{t('avoid.none')}</Text>}
        {avoided.map(({ id, name, lat, lng, createdAt }) => (
          <Card key={id} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Row
                leading={<IconTile name="ban" tone="danger" />}
                title={name}
                details={[t('avoid.since', { day: format.date(createdAt) })]}
                onPress={() => show({ lat, lng, name, zoom: 15 })}
              />
            </View>
            <IconButton
              icon="trash-outline"
              label={t('avoid.stopNamed', { name })}
              onPress={() => stopAvoiding([id])}
            />
          </Card>
        ))}
      </Section>
      <Section title={t('note.own')} />
    </>
  );

  return (
    <Screen scroll={false} title={t('note.listTitle')}>
      <List
        items={notes}
        keyOf={({ id }) => id}
        renderItem={(note) => (
          <Card>
            <NoteRow note={note} />
          </Card>
        )}
        header={header}
        empty={<Text color="subtle">{t('note.none')}</Text>}
      />
    </Screen>
  );
}
