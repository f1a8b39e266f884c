export interface AddressParts {
  address: string;
  addressLine2: string;
  locality: string;
  area: string;
  postalCode: string;
}

export function fullAddress({ address, addressLine2, locality, area, postalCode }: AddressParts): string {
  return [address, addressLine2, locality, area, postalCode].filter(Boolean).join(', ');
}
