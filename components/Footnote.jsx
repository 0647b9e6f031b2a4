import AppText from './AppText';
import Icon from './Icon';

/** A quiet, centred line below a screen's buttons. */
export default function Footnote({ icon, children }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {icon && <Icon name={icon} size={12} color="textSecondary" />}
      {icon && '  '}
      {children}
    </AppText>
  );
}
