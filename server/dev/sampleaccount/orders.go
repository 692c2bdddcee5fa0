package sampleaccount

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"foldwell/server/internal/api"
)

// leadTimeDays is the time from the submission of a sample order to its deadline.
const leadTimeDays = 35

type sampleOrder struct {
	fileName string
	ageDays  int
	request  api.NewOrder
	// staffNotes has one note for each status that the order has reached after submitted.
	staffNotes []string
}

var (
	staffStatuses = []api.OrderStatus{
		api.OrderStatusAccepted, api.OrderStatusInProgress, api.OrderStatusShipped, api.OrderStatusCompleted,
	}
	overnightInduction = &api.ExpressionConditions{TemperatureC: 18, Inducer: "IPTG", InducerConc: "0.4 mM", Hours: 16}
)

var sampleOrders = []sampleOrder{
	{
		fileName: "gfp_gene.fasta", ageDays: 28,
		request: api.NewOrder{
			Name: new("GFP gene"), Service: api.OrderServiceSynthesis, SeqType: api.SeqTypeDNA,
			Host: "dh5a", Vector: "puc57", Sites: []string{"EcoRI", "HindIII"},
			Delivery: api.Delivery{Amount: "4 µg", Format: "dried_plasmid"},
		},
		staffNotes: []string{"Quote agreed.", "", "Sequenced on both strands. No mutations.", ""},
	},
	{
		fileName: "gfp_gene.fasta", ageDays: 7,
		request: api.NewOrder{
			Name: new("His-tagged GFP"), Service: api.OrderServicePurification, SeqType: api.SeqTypeDNA,
			Host: "bl21-de3", Vector: "pet-28a", Sites: []string{"BamHI", "XhoI"}, ExpressionConditions: overnightInduction,
			Purification: &api.Purification{Method: "ni_nta_sec", Tag: "His6", Buffer: "PBS pH 7.4", PurityTargetPct: 95},
			Delivery:     api.Delivery{Amount: "5 mg", Format: "frozen_aliquots"},
		},
		staffNotes: []string{"Quote agreed. We are cloning from your pUC57 plasmid.", "The test culture is bright green. Scaling up to 1 L."},
	},
	{
		fileName: "lysozyme.fasta",
		request: api.NewOrder{
			Name: new("Lysozyme"), Service: api.OrderServiceExpression, SeqType: api.SeqTypeProtein,
			Host: "shuffle-t7", Vector: "pet-28a", Sites: []string{"NdeI", "XhoI"}, ExpressionConditions: overnightInduction,
			Delivery: api.Delivery{Amount: "1 L", Format: "frozen_pellet"},
		},
	},
}

func (s seeder) seedOrders(ctx context.Context) error {
	for _, sample := range sampleOrders {
		if err := s.seedOrder(ctx, sample); err != nil {
			return err
		}
	}
	return nil
}

func (s seeder) seedOrder(ctx context.Context, sample sampleOrder) error {
	fasta, err := sampleFiles.ReadFile(sample.fileName)
	if err != nil {
		return err
	}
	request := sample.request
	request.Sequence = string(fasta)
	request.AttachmentFileIDs = s.listAttachmentIDs(sample.fileName)
	request.Delivery.Deadline = types.Date{Time: time.Now().AddDate(0, 0, leadTimeDays-sample.ageDays)}
	request.Delivery.Address = new("Room 214, " + s.researcher.Org)
	order, err := s.Orders.CreateOrder(ctx, s.researcher, request)
	if err != nil {
		return err
	}
	for index, note := range sample.staffNotes {
		update := api.TimelineUpdate{Status: &staffStatuses[index], Note: &note}
		if _, err := s.Orders.UpdateTimeline(ctx, s.staff, order.ID, update); err != nil {
			return err
		}
	}
	return s.backdateOrder(ctx, order.ID, sample.ageDays)
}

// backdateOrder moves the order ageDays into the past and spaces its timeline entries 3 days apart.
func (s seeder) backdateOrder(ctx context.Context, orderID uuid.UUID, ageDays int) error {
	return s.DB.WithContext(ctx).Exec(`
		WITH backdated AS (
			UPDATE orders SET created_at = created_at - make_interval(days => ?) WHERE id = ? RETURNING id, created_at
		)
		UPDATE order_timeline_entries AS entry
		SET created_at = backdated.created_at + interval '3 days' *
			(SELECT count(*) FROM order_timeline_entries WHERE order_id = entry.order_id AND id < entry.id)
		FROM backdated WHERE entry.order_id = backdated.id`, ageDays, orderID).Error
}
