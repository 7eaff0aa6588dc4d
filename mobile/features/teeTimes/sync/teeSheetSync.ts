import {
  applyTeeSheetFrame,
  type CourseTeeSheet,
  getNewFeedsChannel,
  getTeeSheetChannel,
  type ServerEvent,
  type TeeSheetEvent,
  teeSheetEventSchema,
  type TeeTimeScope,
  type TeeTimesResponse,
} from '@marram/core';
import type { Cached } from '../../../lib/api';
import type { LiveClient } from '../../../lib/live';
import type { Unsubscribe } from '../../../lib/services';

const POLL_INTERVAL_MS = 60_000;
const frameSchema = teeSheetEventSchema.array();

export interface SheetQuery {
  scope: TeeTimeScope;
  date: string;
}

export interface SyncState {
  /** Unfiltered sheets. Undefined until a load succeeds. */
  courses?: CourseTeeSheet[];
  error?: unknown;
  isFetching: boolean;
  /** The last load did not reach the server. */
  isOutdated: boolean;
  /** `courses` is current, and every further change will arrive over the socket. */
  isLive: boolean;
}

/**
 * Keeps one day's sheets equal to the server's. The first load names the courses to subscribe to,
 * and a second one, after the acknowledgement, covers the changes in between.
 */
export class TeeSheetSync {
  private state: SyncState = { isFetching: false, isOutdated: false, isLive: false };
  private readonly stateListeners = new Set<() => void>();
  private subscription: { key: string; unsubscribe: Unsubscribe } | null = null;
  private isStarted = false;
  private isAcknowledged = false;
  private needsReload = false;
  /** A response can be older than the frames that arrived while it was in flight. */
  private framesDuringLoad: TeeSheetEvent[][] = [];

  constructor(
    private readonly query: SheetQuery,
    private readonly liveClient: Pick<LiveClient, 'subscribe'>,
    private readonly fetchSheets: (query: SheetQuery) => Promise<Cached<TeeTimesResponse>>,
  ) {}

  getState = (): SyncState => this.state;

  addStateListener = (listener: () => void): Unsubscribe => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  /** Loads run one at a time. A call during a load causes one more after it. */
  reload = (): void => {
    this.needsReload = true;
    if (this.isStarted && !this.state.isFetching) void this.load();
  };

  /** Returns the function that stops it. The state survives a stop. */
  start(): Unsubscribe {
    this.isStarted = true;
    this.reload();
    const pollTimer = setInterval(() => {
      if (!this.state.isLive) this.reload();
    }, POLL_INTERVAL_MS);

    return () => {
      clearInterval(pollTimer);
      this.isStarted = false;
      this.subscription?.unsubscribe();
      this.subscription = null;
      this.handleInterruption();
    };
  }

  private async load(): Promise<void> {
    this.needsReload = false;
    this.framesDuringLoad = [];
    this.setState({ isFetching: true });
    try {
      const { courses, isOutdated = false } = await this.fetchSheets(this.query);
      // The device's stored copy is never newer than what is in memory.
      const newestCourses = isOutdated ? (this.state.courses ?? courses) : courses;
      this.setState({ courses: newestCourses, isOutdated, error: undefined });
      for (const frame of this.framesDuringLoad) this.applyFrame(frame);
    } catch (error) {
      this.setState({ error, isOutdated: true });
    }

    if (this.isStarted) this.updateSubscription();
    const isLive = this.isAcknowledged && !this.needsReload && !this.state.isOutdated;
    this.setState({ isFetching: false, isLive });
    if (this.needsReload) this.reload();
  }

  private updateSubscription(): void {
    const { scope, date } = this.query;
    const sheetChannels = (this.state.courses ?? []).map(({ courseId }) =>
      getTeeSheetChannel(courseId, date),
    );
    const channels = [getNewFeedsChannel(scope), ...sheetChannels];
    const key = channels.join();
    const previous = this.subscription;
    if (previous?.key === key) return;

    this.isAcknowledged = false;
    const unsubscribe = this.liveClient.subscribe(channels, {
      onReady: () => {
        this.isAcknowledged = true;
        this.reload();
      },
      onInterrupted: () => this.handleInterruption(),
      onEvents: (events) => this.handleEvents(events),
    });
    this.subscription = { key, unsubscribe };
    previous?.unsubscribe();
  }

  private handleInterruption(): void {
    this.isAcknowledged = false;
    this.setState({ isLive: false });
  }

  private handleEvents(events: ServerEvent[]): void {
    const { data: frame } = frameSchema.safeParse(events);
    // "feed_started", or an event that this version of the app does not know.
    if (!frame) return this.reload();
    if (this.state.isFetching) this.framesDuringLoad.push(frame);
    this.applyFrame(frame);
  }

  private applyFrame(frame: TeeSheetEvent[]): void {
    const { courses = [] } = this.state;
    const course = courses.find(({ courseId }) => courseId === frame[0]?.courseId);
    if (!course) return;
    const nextCourse = applyTeeSheetFrame(course, frame);
    if (!nextCourse) return this.reload();
    this.setState({ courses: courses.map((other) => (other === course ? nextCourse : other)) });
  }

  private setState(changes: Partial<SyncState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.stateListeners) listener();
  }
}
