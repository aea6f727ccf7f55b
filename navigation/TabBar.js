import { BottomTabBar } from '@react-navigation/bottom-tabs';

// The default height clips the labels.
const TAB_BAR_HEIGHT = 60;

export default function TabBar(props) {
  return (
    <BottomTabBar
      {...props}
      style={{ height: TAB_BAR_HEIGHT + props.insets.bottom, paddingTop: 2, elevation: 0 }}
    />
  );
}
