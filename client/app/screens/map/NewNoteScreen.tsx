import type { LatLng } from '@licol/domain/common/geo';
import type { Viewport } from '@licol/domain/map/camera';
import { NOTE_KINDS } from '@licol/domain/map/pathNote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Notice, Sheet, SwitchRow, Text } from '../../../components/kit';
import { FloatingBack, MapCanvas, MapMarker } from '../../../components/map';
import { NOTE_ICONS } from '../../../components/map/looks';
import { NoteMarkers } from '../../../components/map/NoteMarkers';
import { PathsInView } from '../../../components/map/PathLines';
import { shadows } from '../../../constants/tokens';
import { useQuickNote } from '../../../hooks/map/useNoteForm';
import { useMemberAction } from '../../../hooks/useMemberAction';

/** Close enough for a gloved tap to land on the path that it was meant for. */
const ZOOM = 16.5;
const SHEET_OVERLAP = 40;

export function NewNoteScreen(start: LatLng) {
  const { t } = useTranslation('map');
  const { top } = useSafeAreaInsets();
  const asMember = useMemberAction();
  const [at, setAt] = useState(start);
  const [shared, setShared] = useState(false);
  const [viewport, setViewport] = useState<Viewport>();
  const add = useQuickNote();

  return (
    <View className="flex-1">
      <MapCanvas
        focus={{ centre: start, zoom: ZOOM }}
        insets={{ top: top + 64, bottom: SHEET_OVERLAP }}
        onViewport={setViewport}
        onPress={setAt}
      >
        <PathsInView viewport={viewport} />
        <NoteMarkers isBackdrop viewport={viewport} />
        <MapMarker at={at} color="brand" icon="map-marker-alert" label={t('saved.pin')} />
      </MapCanvas>
      <View pointerEvents="box-none" style={{ top: top + 8 }} className="absolute inset-x-4 flex-row gap-2">
        <FloatingBack />
        <View
          style={shadows.floating}
          className="min-h-12 shrink justify-center rounded-3xl bg-white px-4 py-1"
        >
          <Text variant="value" role="heading" maxFontSizeMultiplier={1.2}>
            {t('note.what')}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {t('note.tapToMove')}
          </Text>
        </View>
      </View>
      <Sheet className="-mt-10 max-h-[68%]">
        <ScrollView contentContainerClassName="gap-3">
          <Notice message={add.error} />
          <SwitchRow
            label={t('note.share')}
            detail={t(shared ? 'note.sharedShort' : 'note.private')}
            value={shared}
            onChange={setShared}
          />
          <View className="flex-row flex-wrap gap-2">
            {NOTE_KINDS.map((kind) => (
              <Pressable
                key={kind}
                role="button"
                aria-label={t(`note.kinds.${kind}`)}
                onPress={asMember(() => add.run({ ...at, kind, shared }))}
                className="min-h-20 grow basis-[21%] items-center justify-center gap-0.5 rounded-2xl bg-hairline px-0.5 py-1.5 active:bg-brand"
              >
                <Icon name={NOTE_ICONS[kind]} size={28} />
                <Text variant="caption" color="ink" maxFontSizeMultiplier={1.15} className="text-center">
                  {t(`note.kinds.${kind}`)}
                </Text>
              </Pressable>
            ))}
          </View>
        </ScrollView>
      </Sheet>
    </View>
  );
}
