import Illustration from './Illustration';

export default function Logo({ size }) {
  return <Illustration name="logo" size={size} />;
}
