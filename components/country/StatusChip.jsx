import Chip from '../Chip';

export const STATUS_CHIPS = {
  myTurn: { label: 'Your turn', color: 'accent' },
  partnerTurn: { label: "Partner's turn", color: 'partner' },
  syncing: { label: 'Waiting to sync', color: 'gold' },
  open: { label: 'Open', color: 'gold', icon: 'sparkles' },
};

/** Renders nothing for a locked country. */
export default function StatusChip({ status, style }) {
  return STATUS_CHIPS[status] ? <Chip {...STATUS_CHIPS[status]} style={style} /> : null;
}
