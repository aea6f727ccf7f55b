package programme_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

const (
	propertySeedCount = 150
	// editRoundCount is below slotMinutes, so one-minute delays never move a talk onto another slot.
	editRoundCount = 6
	slotMinutes    = 10
	slotsPerDay    = 100
)

var (
	modelHalls    = []string{"Hall A", "Hall B"}
	modelSpeakers = []string{"", "Lucía Díaz", "Ahmed Mansour", "Lucía Díaz; Ahmed Mansour"}
)

// talk is a session whose true identity, label, is written to Description, which matching ignores.
type talk struct {
	label, title, hall, speakers string
	day, startMinute             int
}

func (item talk) formatLine() string {
	return fmt.Sprintf("Day %d|%d:%02d|23:00|%s|%s|%s||||%s",
		item.day, item.startMinute/60, item.startMinute%60, item.hall, item.title, item.speakers, item.label)
}

// programmeModel edits a programme as an organiser does between two uploads.
type programmeModel struct {
	random    *rand.Rand
	freeSlots []int
	nameCount int
}

func (model *programmeModel) generateName() string {
	model.nameCount++
	return "Name " + strconv.Itoa(model.nameCount)
}

func (model *programmeModel) moveToFreeSlot(item talk) talk {
	slot := model.freeSlots[0]
	model.freeSlots = model.freeSlots[1:]
	item.day, item.hall, item.startMinute = 1+slot%2, modelHalls[slot/2%2], slot/4*slotMinutes
	return item
}

func (model *programmeModel) generateTalk(title string) talk {
	speakers := modelSpeakers[model.random.IntN(len(modelSpeakers))]
	return model.moveToFreeSlot(talk{label: model.generateName(), title: title, speakers: speakers})
}

// editTitleGroup applies one edit to the talks that share a title.
func (model *programmeModel) editTitleGroup(group []talk) []talk {
	index := model.random.IntN(len(group))
	switch model.random.IntN(6) {
	case 0:
		return slices.Delete(group, index, index+1)
	case 1:
		return append(group, model.generateTalk(group[0].title))
	case 2:
		for delayedIndex := range group {
			group[delayedIndex].startMinute++
		}
	case 3:
		group[index] = model.moveToFreeSlot(group[index])
	case 4:
		if group[index].speakers != "" {
			group[index].title = model.generateName()
		}
	}
	return group
}

// editProgramme deletes, repeats, delays, moves, retitles, inserts and reorders rows.
func (model *programmeModel) editProgramme(talks []talk) []talk {
	groupsByTitle := map[string][]talk{}
	for _, item := range talks {
		groupsByTitle[item.title] = append(groupsByTitle[item.title], item)
	}
	var edited []talk
	for _, title := range slices.Sorted(maps.Keys(groupsByTitle)) {
		edited = append(edited, model.editTitleGroup(groupsByTitle[title])...)
	}
	for range model.random.IntN(4) {
		edited = append(edited, model.generateTalk(model.generateName()))
	}
	model.random.Shuffle(len(edited), func(a, b int) { edited[a], edited[b] = edited[b], edited[a] })
	return edited
}

func importTalks(t *testing.T, published content.Document, talks []talk) content.Document {
	lines := make([]string, len(talks))
	for index, item := range talks {
		lines[index] = item.formatLine()
	}
	return importSessionsCSV(t, published, lines...)
}

func TestEveryTalkKeepsItsIDAndNoIDMovesToAnotherTalk(t *testing.T) {
	for seed := range uint64(propertySeedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		model := &programmeModel{random: random, freeSlots: random.Perm(4 * slotsPerDay)}
		var talks []talk
		for range 8 {
			talks = append(talks, model.generateTalk("Discussion"), model.generateTalk(model.generateName()))
		}

		document := contenttest.NewDocument()
		idsByLabel, labelsByID := map[string]string{}, map[string]string{}
		for range editRoundCount {
			document = importTalks(t, document, talks)
			for _, session := range document.Sessions {
				label := session.Description
				if idsByLabel[label] == "" {
					require.Empty(t, labelsByID[session.ID], "seed %d: new talk %s took the ID %s", seed, label, session.ID)
					idsByLabel[label], labelsByID[session.ID] = session.ID, label
				}
				require.Equal(t, idsByLabel[label], session.ID, "seed %d: talk %s changed its ID", seed, label)
			}
			talks = model.editProgramme(talks)
		}
	}
}

// generateCollidingTalks returns talks from so few titles and slots that most of them are ambiguous.
func generateCollidingTalks(random *rand.Rand) []talk {
	talks := make([]talk, 12)
	for index := range talks {
		talks[index] = talk{
			title: "Title " + strconv.Itoa(random.IntN(5)), hall: modelHalls[random.IntN(2)], day: 1,
			speakers: modelSpeakers[random.IntN(len(modelSpeakers))], startMinute: random.IntN(3) * slotMinutes,
		}
	}
	return talks
}

func TestAmbiguousRowsTakeOnlyTheIDOfARelatedSessionInAnyRowOrder(t *testing.T) {
	for seed := range uint64(propertySeedCount) {
		random := rand.New(rand.NewPCG(seed, 1))
		published := importTalks(t, contenttest.NewDocument(), generateCollidingTalks(random))
		talks := generateCollidingTalks(random)
		document := importTalks(t, published, talks)

		for _, session := range document.Sessions {
			if index := slices.Index(listSessionIDs(published), session.ID); index >= 0 {
				previous := published.Sessions[index]
				sharesSpeaker := slices.ContainsFunc(session.SpeakerIDs, func(id string) bool { return slices.Contains(previous.SpeakerIDs, id) })
				sharesSlot := previous.HallID == session.HallID && previous.StartsAt.Equal(session.StartsAt)
				require.True(t, previous.Title == session.Title || (sharesSlot && sharesSpeaker), "seed %d", seed)
			}
		}
		slices.Reverse(talks)
		require.Empty(t, content.Diff(document, importTalks(t, published, talks)), "seed %d", seed)
		require.Empty(t, content.Diff(document, importTalks(t, document, talks)), "seed %d", seed)
	}
}
