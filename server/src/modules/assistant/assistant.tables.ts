export interface AssistantTables {
  /** What a thumbs-down needs. Old rows are deleted as new ones arrive. */
  assistant_answers: {
    id: string;
    device_id: string;
    staff_name: string;
    question: string;
    answer: string;
    understood: string | null;
    asked_at: number;
    flagged_at: number | null;
    keep_until: number;
  };
}
