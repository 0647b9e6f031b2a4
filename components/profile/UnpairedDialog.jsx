export default function UnpairedDialog() {
  return null;
}
