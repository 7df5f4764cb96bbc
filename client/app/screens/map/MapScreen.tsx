import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Column, IconButton } from '../../../components/kit';
import { MapWithSheet } from '../../../components/map';
import { Legend } from '../../../components/map/Legend';
import { MapBar } from '../../../components/map/MapBar';
import { MapControls } from '../../../components/map/MapControls';
import { NearbyList } from '../../../components/map/NearbyList';
import { NearbyMap } from '../../../components/map/NearbyMap';
import { NearbyTitle } from '../../../components/map/NearbyTitle';
import { PathActions } from '../../../components/map/PathActions';
import { PathFacts } from '../../../components/map/PathFacts';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { useDirections } from '../../../hooks/map/useDirections';
import { useLabels } from '../../../hooks/map/useLabels';
import { useMapBrowser } from '../../../hooks/map/useMapBrowser';
import { useMapStage } from '../../../hooks/map/useMapStage';

export function MapScreen() {
  const { t } = useTranslation(['map', 'common']);
  const labels = useLabels();
  const directions = useDirections();
  const browser = useMapBrowser();
  const stage = useMapStage(browser);
  const { path, hasPanel } = stage;

  const panelTitle = (
    <SheetTitle
      title={path ? (path.unnamed ? labels.pathKind(path) : path.name) : t('legend.title')}
      detail={path && !path.unnamed ? labels.pathKind(path) : undefined}
    >
      {path && (
        <IconButton variant="dark" icon="navigate" label={t('directions')} onPress={() => directions(path)} />
      )}
      <IconButton icon="close" label={t('common:close')} onPress={stage.closePanel} />
    </SheetTitle>
  );

  return (
    <MapWithSheet
      inTab
      scroll={false}
      level={stage.level}
      map={(insets) => <NearbyMap browser={browser} stage={stage} insets={insets} />}
      top={<MapBar browser={browser} />}
      controls={!hasPanel && <MapControls browser={browser} stage={stage} />}
      header={hasPanel ? panelTitle : <NearbyTitle browser={browser} />}
    >
      {/* The list stays mounted under a panel, so that it keeps its place. */}
      <View aria-hidden={hasPanel} className={`-mt-4 flex-1 ${hasPanel ? 'web:invisible' : ''}`}>
        <NearbyList
          key={stage.scene}
          browser={browser}
          onOpen={stage.openFromList}
          onLegend={() => stage.open('legend')}
        />
      </View>
      {hasPanel && (
        <ScrollView key={path?.sourceId} className="absolute inset-0 bg-white">
          <Column className="gap-4 pb-6">
            {path ? (
              <PathFacts path={path}>
                <PathActions path={path} at={stage.spotOn(path)} start={browser.origin ?? path} />
              </PathFacts>
            ) : (
              <Legend />
            )}
          </Column>
        </ScrollView>
      )}
    </MapWithSheet>
  );
}
