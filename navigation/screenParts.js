import ErrorBoundary from '../components/app/ErrorBoundary';
import ContentGate from '../components/content/ContentGate';
import ScreenHeader from '../components/ui/ScreenHeader';

export function renderHeader(props) {
  return <ScreenHeader {...props} />;
}

/**
 * Returns a screen `layout` that mounts the screen only once there is content. Content that
 * crashes the screen leaves the tab bar, and so the badge, reachable.
 */
function createContentLayout(skeletonShape) {
  return function ContentLayout({ children }) {
    return (
      <ErrorBoundary>
        <ContentGate skeletonShape={skeletonShape}>{children}</ContentGate>
      </ErrorBoundary>
    );
  };
}

export const requireContent = createContentLayout('cards');
export const requireFaculty = createContentLayout('people');
