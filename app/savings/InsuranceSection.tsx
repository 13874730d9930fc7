import { Page, type FrameProps } from '@/components/ui';

export function InsuranceSection({ frame }: { frame: FrameProps }) {
  return <Page {...frame}>{null}</Page>;
}
