import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassSurface } from '@/components/common/GlassSurface';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { radii } from '@/constants/theme';
import { useSettingsStore } from '@/hooks/useStores';
import { DISPLAY_MODES } from '@/models/settings';

export function ModeSwitcher(): ReactElement {
  const { t } = useTranslation('settings');
  const currentMode = useSettingsStore((state) => state.displayMode);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <GlassSurface radius={radii.pill}>
      <SegmentedControl
        segments={DISPLAY_MODES.map((mode) => ({ value: mode, label: t(`displayMode.${mode}`) }))}
        value={currentMode}
        onChange={(displayMode) => updateSettings({ displayMode })}
      />
    </GlassSurface>
  );
}
