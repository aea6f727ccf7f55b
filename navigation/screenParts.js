import ContentGate from '../components/content/ContentGate';
import ScreenHeader from '../components/ui/ScreenHeader';

export function renderHeader(props) {
  return <ScreenHeader {...props} />;
}

/** A screen `layout` that mounts the screen only once there is content. */
export function requireContent({ children }) {
  return <ContentGate>{children}</ContentGate>;
}

/** Like `requireContent`, with a skeleton in the shape of a list of people. */
export function requireFaculty({ children }) {
  return <ContentGate skeletonShape="people">{children}</ContentGate>;
}
