export const FEELING_TAGS = [
  'anxious',
  'tired',
  'sad',
  'irritable',
  'lonely',
  'numb',
  'calm',
  'hopeful',
];
export const TOPIC_TAGS = ['work', 'sleep', 'family', 'money', 'health', 'friends'];

/** Tags are stored in lower case. */
export function formatTag(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}

export function listCustomTags(tags: readonly string[]): string[] {
  return [...new Set(tags)].filter(
    (tag) => !FEELING_TAGS.includes(tag) && !TOPIC_TAGS.includes(tag)
  );
}
