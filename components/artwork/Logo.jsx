import Illustration from './Illustration';

export default function Logo({ size, style }) {
  return <Illustration name="logo" size={size} style={style} />;
}
