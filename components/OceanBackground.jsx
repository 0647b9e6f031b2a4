import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../utils/theme';

/** A View filled with deep sea, on which `onOcean` text keeps its contrast. */
export default function OceanBackground(props) {
  const { colors } = useTheme();
  return <LinearGradient colors={colors.deepOceanGradient} {...props} />;
}
