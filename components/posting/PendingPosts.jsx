export default function PendingPosts() {
  return null;
}
