package catalog

import (
	"cmp"
	"regexp"
	"strings"

	"gorm.io/gorm"
)

var (
	genusInitialPattern = regexp.MustCompile(`(^|\s)[A-Za-z]\. ?([a-z]{3})`)
	greekLetterReplacer = strings.NewReplacer("α", " alpha ", "β", " beta ", "γ", " gamma ", "δ", " delta ")

	// taxaByCommonName holds the groups whose common names are not in UniProt's lineages.
	taxaByCommonName = map[string]string{
		"animal": "Metazoa", "archaeal": "Archaea", "bacterial": "Bacteria", "bird": "Aves",
		"eukaryote": "Eukaryota", "fish": "Actinopterygii", "fungal": "Fungi", "insect": "Insecta",
		"mammal": "Mammalia", "mammalian": "Mammalia", "plant": "Viridiplantae", "vertebrate": "Vertebrata",
		"viral": "Viruses", "human": "Homo sapiens", "mouse": "Mus musculus",
	}
)

// Filter selects the entries that meet all of its non-zero conditions.
type Filter struct {
	// Identifier is a whole accession, entry name, gene name or protein name, in any case.
	Identifier string
	// Text holds words that must all occur in an entry's names or, unless IsNameOnly, its annotations.
	Text       string
	IsNameOnly bool
	// Taxon is an organism or any group of its lineage.
	Taxon string
	// ECNumber is an EC number or class, such as 3.2.1.17, 3.2.1 or 3.2.-.-.
	ECNumber string
	Pathway  string
	// Ligand holds words that must all occur in an entry's ligand evidence.
	Ligand                 string
	IsMembrane, IsReceptor bool
	OptimumPH              Range
	OptimumCelsius         Range
}

// Range holds inclusive bounds. A nil bound is open.
type Range struct {
	Min, Max *float64
}

// IsBounded reports whether the range has a bound.
func (r Range) IsBounded() bool {
	return r.Min != nil || r.Max != nil
}

// applyConditions matches f.Text against textColumn, and adds the other conditions.
func (f Filter) applyConditions(query *gorm.DB, textColumn string) *gorm.DB {
	taxon := cmp.Or(taxaByCommonName[strings.TrimSuffix(strings.ToLower(f.Taxon), "s")], f.Taxon)
	ecClass := strings.Trim(strings.ToLower(f.ECNumber), "ec:.-* ")
	conditions := []struct {
		isSet bool
		sql   string
		value any
	}{
		{f.Identifier != "", "identifiers @> ARRAY[?]", strings.ToLower(strings.TrimSpace(f.Identifier))},
		{f.Text != "", textColumn + " @@ plainto_tsquery('english', ?)", normalizeQuery(f.Text)},
		{f.Taxon != "", "taxon_vector @@ plainto_tsquery('english', ?)", normalizeQuery(taxon)},
		{f.Pathway != "", "pathway_vector @@ plainto_tsquery('english', ?)", normalizeQuery(f.Pathway)},
		{f.Ligand != "", "ligand_vector @@ plainto_tsquery('english', ?)", normalizeQuery(f.Ligand)},
		{f.ECNumber != "", "tags @> ARRAY[?]", ecTagPrefix + ecClass},
		{f.IsMembrane, "tags @> ARRAY[?]", membraneTag},
		{f.IsReceptor, "tags @> ARRAY[?]", receptorTag},
		{f.OptimumPH.Min != nil, "optimum_ph >= ?", f.OptimumPH.Min},
		{f.OptimumPH.Max != nil, "optimum_ph <= ?", f.OptimumPH.Max},
		{f.OptimumCelsius.Min != nil, "optimum_celsius >= ?", f.OptimumCelsius.Min},
		{f.OptimumCelsius.Max != nil, "optimum_celsius <= ?", f.OptimumCelsius.Max},
	}
	for _, condition := range conditions {
		if condition.isSet {
			query = query.Where(gorm.Expr(condition.sql, condition.value))
		}
	}
	return query
}

// normalizeQuery spells text as UniProt does: "E. coli β-galactosidase" becomes "coli beta galactosidase".
func normalizeQuery(text string) string {
	return joinWords(greekLetterReplacer.Replace(genusInitialPattern.ReplaceAllString(text, "$1$2")))
}
