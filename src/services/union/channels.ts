import type { UnionProfileRead } from '../api/endpoints.generated';

interface Channel {
  name: 'website' | 'whatsapp' | 'instagram' | 'facebook' | 'email';
  url: string;
}

/** `phone` is the area code and number, digits only. */
export function getWhatsAppUrl(phone: string): string {
  return `https://wa.me/55${phone}`;
}

/** `phone` is the area code and number, digits only. */
export function getCallUrl(phone: string): string {
  return `tel:+55${phone}`;
}

/** Returns the channels that the union has filled in, in display order. */
export function listChannels(union: UnionProfileRead): Channel[] {
  const { whatsapp, email } = union;
  const channels = [
    { name: 'website', url: union.websiteUrl },
    { name: 'whatsapp', url: whatsapp && getWhatsAppUrl(whatsapp) },
    { name: 'instagram', url: union.instagramUrl },
    { name: 'facebook', url: union.facebookUrl },
    { name: 'email', url: email && `mailto:${email}` },
  ];
  return channels.filter((channel): channel is Channel => Boolean(channel.url));
}
