/** An answer that an owner gave a thumbs-down. */
interface FlaggedAnswer {
  id: string;
  question: string;
  answer: string;
  /** What the assistant took the question to be, such as "Takings · West Bay · Yesterday". Null if it refused. */
  understood: string | null;
  staffName: string;
  askedAt: string;
  flaggedAt: string;
}

/** `GET /assistant/flags?cursor=`, most recently asked first. */
export interface FlaggedAnswersPage {
  items: FlaggedAnswer[];
  nextCursor: string | null;
}
