import { useSelector } from 'react-redux';
import { selectPartner, selectUser } from '../../store/account';

/** The member of the couple with `authorId`, and the theme color that stands for them. */
export function useAuthor(authorId) {
  const user = useSelector(selectUser);
  const partner = useSelector(selectPartner);
  const isMe = authorId === user?.id;
  const person = isMe ? user : partner;
  return { person, name: person?.displayName ?? '', color: isMe ? 'accent' : 'partner', isMe };
}
