import { formatDistance } from '@/components/location';
import { Slider } from '@/components/ui';
import { translate } from '@/i18n';
import { RADIUS_KM } from '@/queries/search-area';

type RadiusSliderProps = { radiusKm: number; onChange: (radiusKm: number) => void };

export function RadiusSlider({ radiusKm, onChange }: RadiusSliderProps) {
  return (
    <Slider
      label={translate('discover.area.radius')}
      value={radiusKm}
      valueText={formatDistance(radiusKm)}
      min={RADIUS_KM.min}
      max={RADIUS_KM.max}
      step={5}
      onChange={onChange}
    />
  );
}
