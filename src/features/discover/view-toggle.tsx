import { StyleSheet } from 'react-native';

import { IconButton, SegmentedControl } from '@/components/ui';
import { translate } from '@/i18n';
import { useLayout } from '@/theme';

const VIEWS = ['list', 'map'] as const;

export type ResultView = (typeof VIEWS)[number];

type ViewToggleProps = { view: ResultView; onChange: (view: ResultView) => void };

export function ViewToggle({ view, onChange }: ViewToggleProps) {
  const { isCompact } = useLayout();
  if (isCompact) {
    const otherView = view === 'list' ? 'map' : 'list';
    return (
      <IconButton
        icon={`${otherView}-outline`}
        label={translate(`discover.view.${otherView}`)}
        onPress={() => onChange(otherView)}
      />
    );
  }

  return (
    <SegmentedControl
      role="tab"
      label={translate('discover.view.label')}
      options={VIEWS.map((value) => ({
        value,
        label: translate(`discover.view.${value}`),
        icon: `${value}-outline`,
      }))}
      value={view}
      onChange={onChange}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { minWidth: 152 } });
