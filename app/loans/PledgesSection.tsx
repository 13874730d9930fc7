import { Page, type FrameProps } from '@/components/ui';

export function PledgesSection({ frame }: { frame: FrameProps }) {
  return <Page {...frame}>{null}</Page>;
}
