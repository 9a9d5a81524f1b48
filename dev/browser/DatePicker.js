import { useState } from 'react';
import { Button } from '../../src/components/Button.js';
import { ScrollBody } from '../../src/components/ScrollBody.js';
import { Sheet } from '../../src/components/Sheet.js';

export function BrowserDatePicker({ label, day, maxDay, onConfirm, onCancel }) {
  const [pickedDay, setPickedDay] = useState(day);
  return (
    <Sheet title={label} onClose={onCancel}>
      <ScrollBody>
        <input
          type="date"
          aria-label="Day"
          value={pickedDay}
          max={maxDay}
          onChange={(event) => setPickedDay(event.target.value)}
          style={{ fontSize: 18, padding: 12 }}
        />
        <Button label="Done" disabled={!pickedDay} onPress={() => onConfirm(pickedDay)} />
      </ScrollBody>
    </Sheet>
  );
}
