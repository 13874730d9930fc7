import { Page, type FrameProps } from '@/components/ui';

export function AssetsSection({ frame }: { frame: FrameProps }) {
  return <Page {...frame}>{null}</Page>;
}
