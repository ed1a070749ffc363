import Joi from 'joi';

import { formatNumber } from '../../format/numbers';
import type { BoxInput } from '../../store/boxes';

/** The server's bounds. Lengths are in code points. */
export const BOX_LIMITS = {
  minQuestionLength: 5,
  maxQuestionLength: 200,
  maxDescriptionLength: 1_000,
  maxCategoryCount: 10,
  maxCategoryLength: 30,
  minPasswordLength: 6,
  maxPasswordLength: 128,
  maxDomainCount: 50,
  maxSubmissions: 1_000_000,
  maxBlockedWordCount: 200,
  maxBlockedWordLength: 60,
  maxChannelCount: 10,
  maxChannelLabelLength: 30,
} as const;

export const SLUG_FORMAT_MESSAGE = 'Use 3 to 40 letters (a–z), numbers and dashes.';

const SLUG_PATTERN = /^[a-z0-9-]{3,40}$/;
const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}$/i;
/** Only the shape: joi's domain rule rejects non-ASCII domains on Hermes, so the server decides. */
const DOMAIN_PATTERN = /^[^./:]+(\.[^./:]+)+$/;

/** joi's own length rules count UTF-16 code units, in which an emoji has a length of 2. */
function createTextSchema(minLength: number, maxLength: number): Joi.StringSchema {
  return Joi.string()
    .min(0)
    .custom((text: string, helpers) => {
      const { length } = Array.from(text);
      if (length < minLength) return helpers.error('string.min');
      return length > maxLength ? helpers.error('string.max') : text;
    })
    .messages({
      'string.min': `Use at least ${minLength} characters.`,
      'string.max': `Keep it to ${formatNumber(maxLength)} characters.`,
    });
}

function createListSchema(maxCount: number, maxLength: number): Joi.ArraySchema {
  const itemSchema = createTextSchema(1, maxLength).messages({
    'string.max': `Keep each one to ${maxLength} characters.`,
  });
  return Joi.array().items(itemSchema).max(maxCount).message(`A box can have up to ${maxCount}.`);
}

const boxSchema = Joi.object<BoxInput>({
  question: createTextSchema(BOX_LIMITS.minQuestionLength, BOX_LIMITS.maxQuestionLength).messages({
    'string.min': `Ask a question of at least ${BOX_LIMITS.minQuestionLength} characters.`,
  }),
  description: createTextSchema(0, BOX_LIMITS.maxDescriptionLength),
  categories: createListSchema(BOX_LIMITS.maxCategoryCount, BOX_LIMITS.maxCategoryLength),
  password: createTextSchema(BOX_LIMITS.minPasswordLength, BOX_LIMITS.maxPasswordLength).allow(
    null,
  ),
  allowedDomains: Joi.array()
    .items(Joi.string().pattern(DOMAIN_PATTERN))
    .min(1)
    .max(BOX_LIMITS.maxDomainCount)
    .messages({
      'array.min': 'Add at least one domain, like example.edu.',
      'array.max': 'A box can have up to {#limit}.',
      'string.pattern.base': '“{#value}” isn’t a domain. Use the form example.edu.',
    }),
  maxSubmissions: Joi.number()
    .integer()
    .min(1)
    .max(BOX_LIMITS.maxSubmissions)
    .allow(null)
    .messages({
      '*': `Enter a whole number from 1 to ${formatNumber(BOX_LIMITS.maxSubmissions)}.`,
    }),
  expiresAt: Joi.date().greater('now').message('Pick a time in the future.').allow(null),
  slug: Joi.string().pattern(SLUG_PATTERN).message(SLUG_FORMAT_MESSAGE),
  brandColor: Joi.string()
    .pattern(HEX_COLOR_PATTERN)
    .message('Enter a colour code like #2F5FD0.')
    .allow(null),
  blockedWords: createListSchema(BOX_LIMITS.maxBlockedWordCount, BOX_LIMITS.maxBlockedWordLength),
}).unknown();

const channelLabelSchema = createTextSchema(1, BOX_LIMITS.maxChannelLabelLength)
  .trim()
  .insensitive()
  .messages({
    'string.min': 'Give the channel a name.',
    'any.invalid': 'This box already has a channel with that name.',
  });

/** Returns a user-facing message for each invalid field. Undefined fields are not checked. */
export function validateBoxInput(input: BoxInput): Partial<Record<keyof BoxInput, string>> {
  const details = boxSchema.validate(input, { abortEarly: false }).error?.details ?? [];
  return Object.fromEntries(details.map(({ path, message }) => [path[0], message]));
}

/** Returns a user-facing message, or undefined if `label` is valid. */
export function validateChannelLabel(label: string, existingLabels: string[]): string | undefined {
  return channelLabelSchema.invalid(...existingLabels).validate(label).error?.message;
}
