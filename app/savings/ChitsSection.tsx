import { Page, type FrameProps } from '@/components/ui';

export function ChitsSection({ frame }: { frame: FrameProps }) {
  return <Page {...frame}>{null}</Page>;
}
