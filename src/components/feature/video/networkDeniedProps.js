/** The props of an EmptyState or PlayerMessage for a denied local network permission. */
export function getNetworkDeniedProps(permissions) {
  return {
    icon: 'wifi-lock',
    title: 'Local network access is off',
    message: 'Allow it for Tailslate to find and play encoders.',
    action: {label: 'Open settings', onPress: permissions.openSettings},
  };
}
