package fakemodel

import (
	"regexp"

	"foldwell/server/internal/tools"
)

// definition explains one figure in the output of tool.
type definition struct {
	tool string
	term *regexp.Regexp
	text Text
}

// The first definition of each tool is that of its main figure.
var definitions = []definition{
	{ligandDockingToolName, compileKeywords(`vina|kcal|docking score|binding energy`, `对接[得打]分|结合能`), Text{
		"A **Vina score** roughly estimates the binding energy of one pose; more negative is better. Larger molecules tend to score better, " +
			"so no threshold separates binders from non-binders: compare it with a known binder in the same site.",
		"**Vina 得分**是对某一构象结合能的粗略估计，数值越负越好。分子越大，得分往往越好，因此没有区分能否结合的通用阈值，应与同一位点上已知能结合的分子比较。",
	}},
	{ligandDockingToolName, compileKeywords(`RMSD`), Text{
		"The **RMSD** is the root-mean-square distance between the atoms of two poses. Below 2 Å, docking is usually said to reproduce the observed pose.",
		"**RMSD** 是两个构象对应原子之间的均方根偏差。低于 2 Å 时，通常认为对接重现了实验构象。",
	}},
	{proteinDockingToolName, compileKeywords(`shape (fit|score)`, `形状得分`), Text{
		"The **shape fit** rewards surface contact and penalises overlap. It has no unit, only ranks the poses of one run, and gives no Kd.",
		"**形状得分**对表面接触加分、对原子重叠扣分。它没有单位，只用于给同一次对接的构象排序，不能换算为 Kd。",
	}},
	{mutationToolName, compileKeywords(`(profile|stability|mutation) score`, `(稳定性|突变)得分`), Text{
		"The **score** of a mutation is higher when homologs have the new residue at that position. It ranks substitutions, and is not a ΔΔG or a change in Tm. " +
			"The fewer and the more alike the homologs, the less it says.",
		"同源蛋白在该位点越常出现新残基，突变的**得分**就越高。它只用于排序，不是 ΔΔG，也不是 Tm 的变化。同源蛋白越少、彼此越相似，参考价值越低。",
	}},
	{activityToolName, compileKeywords(`spearman|cross.validat`, `相关系数|交叉验证`), Text{
		"The **Spearman correlation** compares the predicted order of variants with the measured one: 1 is the same order, and 0 is no better than chance.",
		"**Spearman 相关系数**比较突变体的预测排序与实测排序：1 表示完全一致，0 表示与随机排序无异。",
	}},
	{homologToolName, compileKeywords(`identity|coverage`, `一致性|覆盖[率度]`), Text{
		"**Identity** is the share of aligned positions with the same residue, and **coverage** is the share of your sequence that aligns.",
		"**一致性**是比对位点中残基相同的比例，**覆盖度**是你的序列中参与比对的比例。",
	}},
	{tools.AnalyzeSequenceToolName, compileKeywords(`\bpI\b|isoelectric`, `等电点`), Text{
		"The **isoelectric point** (pI) is the pH at which a protein has no net charge. It is positive below that pH and negative above it.",
		"**等电点**（pI）是蛋白净电荷为零时的 pH。pH 低于它时蛋白带正电，高于它时带负电。",
	}},
	{tools.AnalyzeSequenceToolName, compileKeywords(`instability index`, `不稳定性?[指系]数`), Text{
		"The **instability index** is computed from dipeptide composition. Above 40 it hints at a short half-life in the cell. It says nothing about thermal stability.",
		"**不稳定指数**由二肽组成算出，高于 40 提示胞内半衰期可能较短。它不反映热稳定性。",
	}},
	{tools.AnalyzeSequenceToolName, compileKeywords(`GRAVY|hydropathy`, `[亲疏]水性`), Text{
		"**GRAVY** is the mean Kyte–Doolittle hydropathy of all residues. A negative value means hydrophilic overall, and a positive one hydrophobic.",
		"**GRAVY** 是全部残基 Kyte–Doolittle 疏水性的平均值。负值表示整体亲水，正值表示整体疏水。",
	}},
	{tools.AnalyzeSequenceToolName, compileKeywords(`extinction|ε`, `消光系数`), Text{
		"The **extinction coefficient** (ε280) converts absorbance to concentration: in a 1 cm cuvette, the molarity is A280 divided by ε280.",
		"**消光系数**（ε280）用于把吸光度换算为浓度：光程为 1 cm 时，摩尔浓度等于 A280 除以 ε280。",
	}},
}
