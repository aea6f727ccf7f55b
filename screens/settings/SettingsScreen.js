import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import LogOutRow from '../../components/badge/LogOutRow';
import ClearCacheRow from '../../components/settings/ClearCacheRow';
import IconTile from '../../components/ui/IconTile';
import { useIsNarrow } from '../../components/ui/layout';
import ListRow from '../../components/ui/ListRow';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import SectionHeader from '../../components/ui/SectionHeader';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { selectTheme, setTheme } from '../../util/state/settingsSlice';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsScreen() {
  const dispatch = useDispatch();
  const { appVersion } = useServices();
  const isNarrow = useIsNarrow();
  const theme = useSelector(selectTheme);

  return (
    <Screen>
      <ScrollArea>
        <SectionHeader title="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(newTheme) => dispatch(setTheme(newTheme))}
        />
        <SectionHeader title="On this phone" />
        <ClearCacheRow />
        <LogOutRow />
        <SectionHeader title="About" />
        <ListRow
          leading={<IconTile icon={Info} />}
          title="App version"
          trailingText={appVersion}
          isNarrow={isNarrow}
        />
        <Notice
          icon={ShieldCheck}
          message="No analytics and no tracking. This app never uploads your stars or notes."
          style={styles.privacy}
        />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { paddingVertical: 12 },
});
