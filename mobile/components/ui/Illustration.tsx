import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getMoodColor } from '@/constants/mood-scale';
import { SHADOWS } from '@/constants/theme';
import type { Tone } from '@/constants/tones';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { MoodFace } from './MoodFace';
import { useThemeColors } from './use-theme-colors';

const BLOB_PATH = 'M112 4C170 2 240 30 238 88S170 166 116 164 0 146 3 88 54 6 112 4Z';
const PEBBLE_PATH = 'M30 112c12-4 24 3 24 15s-9 19-20 18-17-7-17-16 5-14 13-17Z';

const SCENES = {
  journal: { icon: 'book-outline', accentIcon: 'pencil', tone: 'violet' },
  calendar: { icon: 'calendar-outline', accentIcon: 'videocam', tone: 'info' },
  messages: { icon: 'chatbubbles-outline', accentIcon: 'heart', tone: 'primary' },
  medications: { icon: 'medical-outline', accentIcon: 'time', tone: 'primary' },
  checklist: { icon: 'clipboard-outline', accentIcon: 'checkmark', tone: 'warning' },
  notifications: { icon: 'notifications-outline', accentIcon: 'checkmark', tone: 'info' },
  rewards: { icon: 'trophy-outline', accentIcon: 'star', tone: 'warning' },
  health: { icon: 'fitness-outline', accentIcon: 'moon', tone: 'violet' },
  safety: { icon: 'shield-checkmark-outline', accentIcon: 'heart', tone: 'success' },
  people: { icon: 'people-outline', accentIcon: 'add', tone: 'primary' },
  search: { icon: 'search-outline', accentIcon: 'help', tone: 'info' },
  lock: { icon: 'lock-closed-outline', accentIcon: 'key', tone: 'primary' },
  done: { icon: 'checkmark-done-outline', accentIcon: 'sparkles', tone: 'success' },
  offline: { icon: 'cloud-offline-outline', accentIcon: 'time', tone: 'warning' },
  error: { icon: 'rainy-outline', accentIcon: 'refresh', tone: 'info' },
} as const satisfies Record<string, { icon: IconName; accentIcon: IconName; tone: Tone }>;

export type IllustrationName = keyof typeof SCENES | 'trends';

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  return (
    <View aria-hidden className="h-[168px] w-[240px]">
      {name === 'trends' ? <TrendsScene /> : <ObjectScene name={name} />}
    </View>
  );
}

function TrendsScene(): ReactNode {
  const colors = useThemeColors();
  return (
    <>
      <Svg width={240} height={168}>
        <Path d={BLOB_PATH} fill={colors.primaryTint} />
        <Path
          d="M56 112C76 104 82 90 102 86M148 84C160 80 164 68 178 60"
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="2 7"
        />
      </Svg>
      <View className="absolute left-4 top-[94px]">
        <MoodFace score={2} size={42} />
      </View>
      <View className="absolute left-[98px] top-[61px]">
        <MoodFace score={3} size={50} />
      </View>
      <View className="absolute left-[173px] top-[19px]">
        <MoodFace score={5} size={58} />
      </View>
    </>
  );
}

function ObjectScene({ name }: { name: keyof typeof SCENES }): ReactNode {
  const colors = useThemeColors();
  const { icon, accentIcon, tone } = SCENES[name];
  return (
    <>
      <Svg width={240} height={168}>
        <Path d={BLOB_PATH} fill={colors[`${tone}Tint`]} />
        <Path d={PEBBLE_PATH} fill={getMoodColor(3)} />
        <Circle cx={64} cy={146} r={7} fill={getMoodColor(2)} />
        <Circle cx={46} cy={46} r={5} fill={getMoodColor(1)} />
        <Circle cx={200} cy={116} r={8} fill={getMoodColor(4)} />
      </Svg>
      <View
        className="absolute left-[72px] top-9 rounded-[29px]"
        style={{ boxShadow: SHADOWS.card, transform: [{ rotate: '-6deg' }] }}>
        <IconTile icon={icon} tone={tone} size={96} isOnTint />
      </View>
      <View className="absolute left-[148px] top-5 h-11 w-11 items-center justify-center rounded-full bg-mood-5">
        <Icon name={accentIcon} size={20} tone="onMood" />
      </View>
    </>
  );
}
