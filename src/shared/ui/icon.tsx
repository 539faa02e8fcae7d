import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { usePalette, type Tone } from './theme';

// One import each: the package's root would add every icon to the bundle.
const ICONS = {
    ArrowRightLeft,
    Bell,
    BookOpen,
    CalendarDays,
    CalendarOff,
    CalendarPlus,
    Check,
    ChevronDown,
    ChevronLeft,
    ChevronRight,
    Clock,
    CreditCard,
    ExternalLink,
    EyeOff,
    Info,
    Lightbulb,
    ListChecks,
    Lock,
    Minus,
    Pause,
    Play,
    Plus,
    RotateCcw,
    Settings,
    ShieldCheck,
    Sun,
    Tag,
    Trash2,
    TriangleAlert,
    Wind,
    X,
};

export type IconName = keyof typeof ICONS;

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props): ReactNode {
    const Drawing = ICONS[name];
    return (
        <Drawing
            aria-hidden
            size={size}
            color={usePalette()[tone]}
            strokeWidth={size > 40 ? 1.25 : size < 16 ? 3 : 1.75}
            style={{ flexShrink: 0 }}
        />
    );
}
