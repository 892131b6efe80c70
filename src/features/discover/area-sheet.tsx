import { useState } from 'react';

import { CitySearch, CurrentLocationButton } from '@/components/location';
import { Button, Sheet } from '@/components/ui';
import { translate } from '@/i18n';
import { useSearchAreaActions, type SearchArea } from '@/queries/search-area';

import { RadiusSlider } from './radius-slider';

export function AreaSheet({ area, onClose }: { area: SearchArea; onClose: () => void }) {
  const { selectCity, selectPosition, setRadius } = useSearchAreaActions();
  // Saved on close, so that dragging the slider sends no requests.
  const [radiusKm, setRadiusKm] = useState(area.radiusKm);

  async function saveAndClose() {
    onClose();
    await setRadius(radiusKm);
  }

  return (
    <Sheet title={translate('discover.area.title')} onClose={saveAndClose}>
      <CitySearch onSelect={(city) => saveAndClose().then(() => selectCity(city))} />
      <CurrentLocationButton
        onLocate={(position) => saveAndClose().then(() => selectPosition(position))}
      />
      <RadiusSlider radiusKm={radiusKm} onChange={setRadiusKm} />
      <Button label={translate('common.done')} onPress={saveAndClose} />
    </Sheet>
  );
}
