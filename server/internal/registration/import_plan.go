package registration

import (
	"cmp"
	"slices"

	"congressagenda/internal/apperror"
)

// importEntry is a registration that is stored, is in the list, or both.
type importEntry struct {
	// stored is nil for a new registration.
	stored *registrationRow
	// next is nil if the list has no valid record for the registration.
	next   *registrationRow
	record Record
}

// getFinalRow returns the row as it is after the import, or nil for a rejected new registration.
func (e *importEntry) getFinalRow() *registrationRow {
	return cmp.Or(e.next, e.stored)
}

// importPlan is the result of an import, computed in memory.
type importPlan struct {
	list List
	// entries is sorted oldest first.
	entries   []*importEntry
	rowErrors []apperror.Detail
}

func (s *Service) planImport(list List, storedRows []*registrationRow) *importPlan {
	plan := &importPlan{list: list, rowErrors: append([]apperror.Detail{}, list.RowErrors...)}
	entriesByID := make(map[string]*importEntry, len(storedRows))
	for _, stored := range storedRows {
		entry := &importEntry{stored: stored}
		entriesByID[stored.RegistrationID] = entry
		plan.entries = append(plan.entries, entry)
	}

	for _, record := range list.Records {
		record = normalizeRecord(record)
		details := validate(record, requirements{needsProducts: list.HasProductsColumn})
		entry := entriesByID[record.RegistrationID]
		// The parser does not merge a row with an unknown product or status, so its repeated ID is not an error.
		if len(details) == 0 && entry != nil && entry.next != nil {
			details.addf(FieldRegistrationID, "Row %d has the same registration ID.", entry.record.Row)
		}
		if len(details) > 0 {
			plan.addErrors(record.Row, details...)
			continue
		}
		if entry == nil {
			entry = &importEntry{}
			entriesByID[record.RegistrationID] = entry
			plan.entries = append(plan.entries, entry)
		}
		entry.record, entry.next = record, s.applyRecord(entry.stored, record)
	}

	plan.rejectBadgeCodeConflicts()
	sortDetailsByRow(plan.rowErrors)
	return plan
}

func (p *importPlan) addErrors(rowNumber int, details ...apperror.Detail) {
	for _, detail := range details {
		p.rowErrors = append(p.rowErrors, p.list.locateDetail(rowNumber, detail))
	}
}

// rejectBadgeCodeConflicts rejects each record that receives a badge code of another person. It checks the final
// state, so a list may exchange two codes. A rejected record reverts to its stored code, which is then checked again.
func (p *importPlan) rejectBadgeCodeConflicts() {
	var pendingCodes []string
	holdersByCode := make(map[string][]*importEntry, len(p.entries))
	addHolder := func(entry *importEntry) {
		code := entry.getFinalRow().BadgeCode
		holdersByCode[code] = append(holdersByCode[code], entry)
		if len(holdersByCode[code]) == 2 || entry.next == nil {
			pendingCodes = append(pendingCodes, code)
		}
	}
	for _, entry := range p.entries {
		addHolder(entry)
	}

	for len(pendingCodes) > 0 {
		code := pendingCodes[0]
		pendingCodes = pendingCodes[1:]
		holders := holdersByCode[code]
		owners := listBadgeCodeOwners(holders)
		holdersByCode[code] = nil

		for _, holder := range holders {
			final := holder.getFinalRow()
			ownerIndex := slices.IndexFunc(owners, func(owner *registrationRow) bool { return owner.PersonKey != final.PersonKey })
			if ownerIndex < 0 || keepsBadgeCode(holder.stored, final) {
				holdersByCode[code] = append(holdersByCode[code], holder)
				continue
			}
			p.addErrors(holder.record.Row, describeBadgeCodeConflict(owners[ownerIndex]))
			holder.next = nil
			if holder.stored != nil {
				addHolder(holder)
			}
		}
	}
}

// listBadgeCodeOwners returns the rows of the holders that keep their code, without consecutive rows of one person.
// If no holder keeps the code, it returns the row of the first.
func listBadgeCodeOwners(holders []*importEntry) []*registrationRow {
	var owners []*registrationRow
	for _, holder := range holders {
		if final := holder.getFinalRow(); keepsBadgeCode(holder.stored, final) {
			owners = append(owners, final)
		}
	}
	if len(owners) == 0 {
		return []*registrationRow{holders[0].getFinalRow()}
	}
	return slices.CompactFunc(owners, func(a, b *registrationRow) bool { return a.PersonKey == b.PersonKey })
}

// listModifiedRows returns the rows to store, oldest first.
func (p *importPlan) listModifiedRows() []*registrationRow {
	var rows []*registrationRow
	for _, entry := range p.entries {
		if entry.next == nil {
			continue
		}
		if entry.stored == nil || len(diffFields(entry.stored.SourceFields, entry.next.SourceFields)) > 0 {
			rows = append(rows, entry.next)
		}
	}
	return rows
}
