import type { Business } from '@app/domain/businesses';
import { Avatar } from '@app/ui';

interface BusinessAvatarProps {
  business: Business;
  size?: number;
}

export function BusinessAvatar({ business, size }: BusinessAvatarProps) {
  const color = business.isIndependent ? 'success' : 'secondaryText';

  return <Avatar name={business.name} color={color} size={size} />;
}
