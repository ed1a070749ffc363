import { shallow as isShallowEqual } from 'zustand/shallow';

import type { EmailMode, IdentityMode, PlanFeature, PublicBox } from '../../../api/generated';
import { normalizeText } from '../../../format/text';
import type { BoxChanges } from '../../../offline/writes';
import type { PickedImage } from '../../../services';
import type { BoxInput, OwnerBox } from '../../../store/boxes';
import { validateBoxInput } from '../boxValidation';
import { type ListInput, mergeDomains, mergePhrases } from '../listInput';

/** The editor's values, as typed. */
export interface BoxForm {
  question: string;
  description: string;
  categories: ListInput;
  identityMode: IdentityMode;
  /** Null for no password, undefined for the saved one, or the text of a new one. */
  password: string | null | undefined;
  emailMode: EmailMode;
  allowedDomains: ListInput;
  maxSubmissions: string;
  expiresAt: string | null;
  slug: string;
  brandColor: string;
  /** The saved logo has only a `uri`. */
  logo: PickedImage | { uri: string } | null;
  /** Not shown in the editor, but saved with a rejected edit that changed it. */
  blockedWords: string[];
}

const GROUPED_DIGITS_PATTERN = /^(?:\d+|\d{1,3}(?:[,.\s]\d{3})+)$/;

/** Returns the form of `box`, or of a new box, with `changes` applied. */
export function createBoxForm(box: OwnerBox | undefined, changes: BoxChanges = {}): BoxForm {
  const values = { ...box, ...changes };
  return {
    question: values.question ?? '',
    description: values.description ?? '',
    categories: { items: values.categories ?? [], text: '' },
    identityMode: values.identityMode ?? 'anonymous',
    password: values.hasPassword ? changes.password : null,
    emailMode: values.emailMode ?? 'off',
    allowedDomains: { items: values.allowedDomains ?? [], text: '' },
    maxSubmissions: values.maxSubmissions?.toString() ?? '',
    expiresAt: values.expiresAt ?? null,
    slug: values.slug ?? '',
    brandColor: values.brandColor ?? '',
    logo: values.logoUrl ? { uri: values.logoUrl } : null,
    blockedWords: values.blockedWords ?? [],
  };
}

/** Returns null for empty `text`, and NaN unless it is a whole number such as "1,000". */
export function parseMaxSubmissions(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return GROUPED_DIGITS_PATTERN.test(trimmedText) ? Number(trimmedText.replace(/\D/g, '')) : NaN;
}

/** Returns undefined for empty `text`, which leaves the slug to the server. */
export function parseSlug(text: string): string | undefined {
  return (
    text
      .trim()
      .toLowerCase()
      .replace(/[\s_]+/g, '-') || undefined
  );
}

/** Accepts either case, a missing "#" and the three-digit form. Returns null for empty `text`. */
function parseColor(text: string): string | null {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  if (digits === '') return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Returns the #RRGGBB form of `text`, or null if it is not a color. */
export function getValidColor(text: string): string | null {
  const brandColor = parseColor(text);
  return validateBoxInput({ brandColor }).brandColor ? null : brandColor;
}

function toBoxInput(form: BoxForm, features: PlanFeature[]): BoxInput {
  return {
    question: form.question.trim().replace(/\s+/g, ' '),
    description: normalizeText(form.description),
    categories: mergePhrases(form.categories),
    identityMode: form.identityMode,
    password: form.password && form.password.trim(),
    emailMode: form.emailMode,
    allowedDomains: form.emailMode === 'domains' ? mergeDomains(form.allowedDomains) : undefined,
    maxSubmissions: parseMaxSubmissions(form.maxSubmissions),
    expiresAt: form.expiresAt,
    slug: features.includes('custom_slug') ? parseSlug(form.slug) : undefined,
    brandColor: features.includes('branding') ? parseColor(form.brandColor) : undefined,
    blockedWords: form.blockedWords,
  };
}

/** Returns only the fields that differ, so that a save keeps changes made on another phone. */
export function getChangedFields(
  form: BoxForm,
  savedForm: BoxForm,
  features: PlanFeature[],
): BoxInput {
  const savedInput: Record<string, unknown> = toBoxInput(savedForm, features);
  const changedEntries = Object.entries(toBoxInput(form, features)).filter(
    ([field, value]) => value !== undefined && !isShallowEqual<unknown>(value, savedInput[field]),
  );
  return Object.fromEntries(changedEntries);
}

/** Returns the box that a submitter would get if `form` were saved. */
export function toPreviewBox(form: BoxForm, features: PlanFeature[]): PublicBox {
  const input = toBoxInput(form, features);
  const hasBranding = features.includes('branding');
  return {
    slug: input.slug ?? '',
    question: input.question || 'Your question goes here',
    description: input.description ?? '',
    categories: input.categories ?? [],
    identityMode: form.identityMode,
    hasPassword: form.password !== null,
    emailMode: form.emailMode,
    allowedDomains: input.allowedDomains ?? [],
    brandColor: hasBranding ? getValidColor(form.brandColor) : null,
    logoUrl: hasBranding && form.logo ? form.logo.uri : null,
    whiteLabel: features.includes('white_label'),
  };
}
