CREATE TABLE bag_clubs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Generated on the device.
  id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('driver', 'wood', 'hybrid', 'iron', 'wedge', 'putter')),
  -- What is stamped on the sole: "7", "PW". Like brand and model, it is empty when not given.
  marking text NOT NULL DEFAULT '' CHECK (length(marking) <= 4),
  brand text NOT NULL DEFAULT '' CHECK (length(brand) <= 60),
  model text NOT NULL DEFAULT '' CHECK (length(model) <= 60),
  loft numeric(4, 2) CHECK (loft BETWEEN 0 AND 80),
  position integer NOT NULL,
  PRIMARY KEY (user_id, id)
);
