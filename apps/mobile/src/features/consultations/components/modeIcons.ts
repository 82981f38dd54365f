import type { VisitMode } from '@stepwell/domain';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { Glyph } from '../../../components/index.ts';

export const MODE_ICONS: Record<VisitMode, Glyph> = { video: Video, phone: Phone };
