import { EmptyState } from './EmptyState';

/** Takes an EmptyState's props, such as an `action` that leads somewhere better. */
export function NoAccess(props) {
  return (
    <EmptyState
      icon="lock-outline"
      title="You don't have access"
      message="If you think you should, ask the club's committee."
      {...props}
    />
  );
}

/** Takes an EmptyState's props. */
export function NotFound(props) {
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title="We can't find that"
      message="It may have been removed, or the link may be wrong."
      {...props}
    />
  );
}

/** Why a query has nothing to show: its `error`, or being `offline` with nothing saved. */
export function Problem({ error, offline, onRetry, compact }) {
  if (error?.status === 403) return <NoAccess compact={compact} />;
  if (error?.status === 404) return <NotFound compact={compact} />;
  const words = offline
    ? {
        icon: 'cloud-off-outline',
        title: "You're offline",
        message: "This isn't saved on your device yet. It will load when you're back online.",
      }
    : { icon: 'cloud-alert-outline', title: "That didn't load", message: error.message };
  const retry = offline ? undefined : { label: 'Retry', icon: 'refresh', onPress: onRetry };
  return <EmptyState compact={compact} action={retry} {...words} />;
}
